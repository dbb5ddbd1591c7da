export { WalkDetailScreen as default } from '@/components/walk-detail/walk-detail-screen'
