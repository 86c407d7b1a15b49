/** Android also hands the router the link that ends a sign-in. expo-auth-session reads that link, and the screen stays as it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return /^[\w.]+:\/+oauthredirect\b/.test(path) ? null : path
}
