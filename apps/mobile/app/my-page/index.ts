import type { Feature } from '../../services/navigation';

declare module '../../services/navigation' {
  interface Routes {
    EditProfile: undefined;
    Appearance: undefined;
    Security: undefined;
    ChangePassword: undefined;
    DeleteAccount: undefined;
  }
}

const membersOnly = true;

export const myPage: Feature = {
  tabs: { MyPage: { path: 'my', load: () => import('./my-page-screen') } },
  screens: {
    DeleteAccount: { path: 'my/delete-account', load: () => import('./delete-account-screen'), membersOnly },
    Addresses: { path: 'my/addresses', load: () => import('./addresses-screen'), membersOnly },
    AddressForm: { path: 'my/address', load: () => import('./address-form-screen'), membersOnly },
    Cards: { path: 'my/cards', load: () => import('./cards-screen'), membersOnly },
    CardForm: { path: 'my/cards/new', load: () => import('./card-form-screen'), membersOnly },
    PayoutAccount: { path: 'my/payout-account', load: () => import('./payout-account-screen'), membersOnly },
    Payouts: { path: 'my/payouts', load: () => import('./payouts-screen'), membersOnly },
    EditProfile: { path: 'my/profile', load: () => import('./edit-profile-screen'), membersOnly },
    Appearance: { path: 'my/appearance', load: () => import('./appearance-screen') },
    Security: { path: 'my/security', load: () => import('./security-screen'), membersOnly },
    ChangePassword: { path: 'my/password', load: () => import('./change-password-screen'), membersOnly },
  },
};
