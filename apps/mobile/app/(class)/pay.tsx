export { BasketScreen as default } from '@/features/basket/basket-screen';
