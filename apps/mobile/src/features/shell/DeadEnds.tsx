import type { ErrorBoundaryProps } from 'expo-router'
import { router } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Compass from 'lucide-react-native/icons/compass'
import type { ReactNode } from 'react'
import { View } from 'react-native'

import { Notice, Page, Spinner } from '@/components'
import { usePalette } from '@/theme'

export function NotFoundScreen(): ReactNode {
  return (
    <Page kind="bare">
      <Notice
        icon={Compass}
        title="There's no such page"
        detail="The link may be old or mistyped."
        action={{ label: 'Go to Home', onPress: () => router.replace('/') }}
      />
    </Page>
  )
}

/** Seen for a moment in the browser's sign-in pop-up, until the window that opened it closes it. */
export function SignInReturnScreen(): ReactNode {
  return (
    <Page kind="bare">
      <Spinner label="Signing you in" detail="You can close this window." />
    </Page>
  )
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <View role="main" style={{ flex: 1, backgroundColor: usePalette().content }}>
      <Notice
        icon={CircleAlert}
        title="Something went wrong"
        detail="Your data is safe on the server."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </View>
  )
}
