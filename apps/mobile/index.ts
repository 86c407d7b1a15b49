import './src/lib/zod-without-eval'
import 'expo-router/entry'
