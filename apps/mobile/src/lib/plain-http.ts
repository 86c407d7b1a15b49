// Only browsers withhold anything on plain http.
export {}
