import type { CustomToolDraft } from './custom-tools.ts'

/** Starting points for the editor, by id. */
export const TOOL_TEMPLATES = {
  'reel-hooks': {
    name: 'Reel hooks',
    description: 'Five opening lines for a reel, in the style of what has worked for you.',
    instructions:
      'Write five opening hooks for a reel about {Topic}, in a {Style} style. ' +
      'Keep each under twelve words, so that it can be said in three seconds, and add what to show on screen. ' +
      'Sound like the captions of my best reels, and end by saying which hook you would film first and why.',
    scopes: ['profile', 'posts'],
    inputs: [
      { label: 'Topic', type: 'text' },
      { label: 'Style', type: 'choice', choices: ['Curious', 'Bold', 'Funny', 'How-to'] },
    ],
  },
  'carousel-outline': {
    name: 'Carousel outline',
    description: 'A slide-by-slide plan that people will want to save.',
    instructions:
      'Outline a carousel of {Slides} slides about {Topic}. Give each slide a headline of at most eight words and ' +
      'one supporting line. The first slide makes a promise, and the last asks people to save or share. ' +
      'Learn from my carousels with the most saves.',
    scopes: ['posts', 'insights'],
    inputs: [
      { label: 'Topic', type: 'text' },
      { label: 'Slides', type: 'number' },
    ],
  },
  'media-kit-blurb': {
    name: 'Media kit blurb',
    description: 'A short introduction for brands, with your real figures.',
    instructions:
      'Write the opening paragraph of my media kit, in the first person and under 90 words, for brands in ' +
      '{Industry}. Say what I make and for whom. Include my followers, my engagement rate and one fact about my ' +
      'audience. Use no superlatives, and mention no past clients.',
    scopes: ['profile', 'posts', 'demographics'],
    inputs: [{ label: 'Industry', type: 'text' }],
  },
  'repurpose-post': {
    name: 'Repurpose a top post',
    description: 'Turn a post that did well into another format.',
    instructions:
      'Turn {Post} into a {New format}. Keep the idea that made it work but find a fresh angle, so that people ' +
      'who saw the first one still stop. Give me the hook, the beats in order and a caption in my voice.',
    scopes: ['posts', 'insights'],
    inputs: [
      { label: 'Post', type: 'post' },
      { label: 'New format', type: 'choice', choices: ['Reel', 'Carousel', 'Story series', 'Newsletter'] },
    ],
  },
  'comment-replies': {
    name: 'Comment replies',
    description: 'Three ways to answer a comment, in your voice.',
    instructions:
      'Someone commented: {Comment}\nWrite three short replies that sound like my captions: ' +
      'one warm, one playful, and one that asks a question back. Add no hashtags. ' +
      'If the comment is rude, keep all three calm and brief.',
    scopes: ['profile', 'posts'],
    inputs: [{ label: 'Comment', type: 'text' }],
  },
  'story-sequence': {
    name: 'Story sequence',
    description: 'Five story frames that lead to one action.',
    instructions:
      'Plan five story frames about {Subject} that lead people to {Goal}. For each frame give what to film, the ' +
      'words on screen and, where it helps, a poll, quiz or question sticker. ' +
      'Pitch it at the largest group in my audience.',
    scopes: ['profile', 'demographics'],
    inputs: [
      { label: 'Subject', type: 'text' },
      { label: 'Goal', type: 'choice', choices: ['Reply to me', 'Open my link', 'See my new post'] },
    ],
  },
  'series-ideas': {
    name: 'Series ideas',
    description: 'Repeatable formats drawn from your best posts.',
    instructions:
      'Which are my top 5 posts of the past 90 days? From them, suggest three series that I could repeat every ' +
      'week. For each, give a name, the post that it grows from, and the first three episodes.',
    scopes: ['profile', 'posts', 'insights'],
    inputs: [],
  },
} satisfies Record<string, CustomToolDraft>
export type ToolTemplateId = keyof typeof TOOL_TEMPLATES
