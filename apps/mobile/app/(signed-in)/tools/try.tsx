export { TrialScreen as default } from '@/features/tools/editor/TrialScreen'
