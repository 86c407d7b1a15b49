export { AutomationRunScreen as default } from '@/features/automations/AutomationRunScreen'
