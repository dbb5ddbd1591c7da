export { PermissionsScreen as default } from '@/components/settings/permissions-screen'
