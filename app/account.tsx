export { AccountOverviewScreen as default } from '@/components/account/AccountOverviewScreen';
