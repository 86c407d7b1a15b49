export { NewToolScreen as default } from '@/features/tools/editor/NewToolScreen'
