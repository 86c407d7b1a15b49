export { NewAutomationScreen as default } from '@/features/automations/NewAutomationScreen'
