import './src/lib/plain-http'
import './src/lib/zod-without-eval'
import 'expo-router/entry'
