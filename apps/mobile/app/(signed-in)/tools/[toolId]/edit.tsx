export { EditToolScreen as default } from '@/features/tools/editor/EditToolScreen'
