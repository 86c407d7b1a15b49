export { ToolScreen as default } from '@/features/tools/run/ToolScreen'
