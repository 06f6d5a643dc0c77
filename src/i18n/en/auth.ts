export const auth = {
    tagline: 'Earn on every genuine part',
    signIn: 'Sign in',
    newMechanic: 'New mechanic?',
    register: 'Register',
    forgotPin: 'Forgot PIN?',
    forgotPinMessage: 'Ask your distributor to set a new PIN for you. Your points stay in your wallet.',
    forgotPinAdmin: 'If you are the distributor, the person who runs your Pinion server can reset your PIN.',
    signOutReason: {
        revoked: 'You were signed out because your PIN changed or your sign-in expired. Please sign in again.',
        accountDeleted: 'Your account has been deleted.'
    },
    mechanic: {
        title: 'Join as a mechanic',
        message: 'Scan the parts you fit and earn points.',
        mobileHint: 'You’ll sign in with this number.',
        shopName: 'Shop name',
        submit: 'Register'
    },
    admin: {
        title: 'Set up your distributorship',
        message: 'This first account prints labels, approves mechanics and pays their claims.',
        mobileHint: 'You’ll sign in with this number. Mechanics never see it.',
        shopName: 'Business name',
        submit: 'Create account'
    },
    referralCode: 'Referral code (optional)',
    choosePin: 'Choose a 6-digit PIN',
    repeatPin: 'Enter the PIN again',
    awaitingTitle: 'Awaiting approval',
    awaitingMessage: 'Your distributor checks every new mechanic. You can close the app and sign in later.',
    steps: {
        registered: 'Registration sent',
        review: 'Distributor’s approval',
        reviewDetail: 'They may call you first',
        earn: 'Scan parts and earn'
    },
    checkAgain: 'Check again',
    stillPending: 'Not approved yet. Checked at {{time}}.',
    backToSignIn: 'Back to sign in',
    rejectedHeading: 'Not approved',
    rejectedMessage: 'If this is a mistake, talk to your distributor. They can still approve you.',
    rejectedTitle: 'Your registration was rejected'
} as const;
