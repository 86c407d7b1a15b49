export { AutomationScreen as default } from '@/features/automations/AutomationScreen'
