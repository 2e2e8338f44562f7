export { UnknownRouteScreen as default } from '@/components/errors/UnknownRouteScreen';
