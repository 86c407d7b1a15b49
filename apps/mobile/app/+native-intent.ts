import { useReturningLink } from '@/features/welcome/returning-link'

/** Android hands the router the link that ends a sign-in, even when the browser session misses it. The screen stays as it is. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  if (!/^[\w.]+:\/+oauthredirect\b/.test(path)) return path
  useReturningLink.setState({ link: path })
  return null
}
