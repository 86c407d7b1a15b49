export { OwnExportScreen as default } from '@/features/own-export/OwnExportScreen'
