export { SettingsTab as default } from '@/shell/composed-screens';
