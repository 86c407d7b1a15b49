/** The tools' schemas alone would fill a small context, so such a model answers from the view. */
export const LEAST_CONTEXT_FOR_TOOLS = 12_000
