import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CreditsScreen } from '@/features/accounts/credits-screen.tsx';
import { EmailChangeScreen } from '@/features/accounts/email-change-screen.tsx';
import { EmailConfirmationScreen } from '@/features/accounts/email-confirmation-screen.tsx';
import { OnboardingScreen } from '@/features/accounts/onboarding-screen.tsx';
import { PasswordChangeScreen } from '@/features/accounts/password-change-screen.tsx';
import { PasswordResetScreen } from '@/features/accounts/password-reset-screen.tsx';
import { PrivacyScreen } from '@/features/accounts/privacy-screen.tsx';
import { ProfileScreen } from '@/features/accounts/profile-screen.tsx';
import { SignInScreen } from '@/features/accounts/sign-in-screen.tsx';
import { SignUpScreen } from '@/features/accounts/sign-up-screen.tsx';
import { createTokenStore } from '@/lib/token-store.ts';
import { advanceTime, fillField, pressButton } from '../support/actions.ts';
import { renderScreen } from '../support/render-screen.tsx';
import { createErrorResponse, createFieldErrorResponse } from '../support/stub-api.ts';
import { createTokens, TEST_ACCOUNT } from '../support/test-account.ts';

const CREDENTIALS = { email: 'hunter@example.org', password: 'chestnut wood at dawn' };

async function submitCredentials(buttonName: string) {
  await fillField('E-mail', CREDENTIALS.email);
  await fillField('Password', CREDENTIALS.password);
  await pressButton(buttonName);
}

describe('signing in', () => {
  test('an unreachable API shows "Sign-in unavailable", and is retried until it responds', async () => {
    const tokens = createTokens();
    const { database, device, setOnline } = await renderScreen(<SignInScreen />, {
      me: null,
      api: { 'POST /auth/sign-in': tokens },
    });
    await setOnline(false);
    await submitCredentials('Sign in');
    expect(await screen.findByText('Sign-in unavailable')).toBeOnTheScreen();

    await setOnline(true);

    await waitFor(async () =>
      expect(await createTokenStore(database, device).read()).toEqual(tokens),
    );
  });

  test('editing a field stops the retries, so a half-typed password is never sent', async () => {
    const { api } = await renderScreen(<SignInScreen />, {
      me: null,
      api: { 'POST /auth/sign-in': () => createErrorResponse(503, 'service_unavailable') },
    });
    await submitCredentials('Sign in');
    await screen.findByText('Sign-in unavailable');

    await fillField('Password', 'chest');
    await advanceTime(30_000);

    expect(api.getRequests('POST /auth/sign-in')).toHaveLength(1);
  });

  test('a wrong password is reported, and the address is kept', async () => {
    await renderScreen(<SignInScreen />, {
      me: null,
      api: { 'POST /auth/sign-in': () => createErrorResponse(401, 'invalid_credentials') },
    });

    await submitCredentials('Sign in');

    expect(await screen.findByText('Wrong e-mail or password.')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail')).toHaveDisplayValue(CREDENTIALS.email);
  });

  test("sign-up sends the phone's first supported language and its time zone", async () => {
    const { api } = await renderScreen(<SignUpScreen />, {
      me: null,
      api: { 'POST /auth/sign-up': createTokens() },
      device: {
        getLanguageCodes: () => ['de', 'en', 'fr'],
        getTimeZone: () => 'America/Martinique',
      },
    });

    await submitCredentials('Sign up');

    expect(api.getRequests('POST /auth/sign-up')).toMatchObject([
      { body: { ...CREDENTIALS, language: 'en', timeZone: 'America/Martinique' } },
    ]);
  });

  test('a sign-up whose response was lost signs in when it is retried', async () => {
    const tokens = createTokens();
    const signUp = jest
      .fn(() => createFieldErrorResponse(409, 'email', 'email_taken'))
      .mockRejectedValueOnce(new Error('Response lost'));
    const { database, device } = await renderScreen(<SignUpScreen />, {
      me: null,
      api: { 'POST /auth/sign-up': signUp, 'POST /auth/sign-in': tokens },
    });

    await submitCredentials('Sign up');

    await waitFor(async () =>
      expect(await createTokenStore(database, device).read()).toEqual(tokens),
    );
  });

  test("another account's address is reported by its field", async () => {
    await renderScreen(<SignUpScreen />, {
      me: null,
      api: {
        'POST /auth/sign-up': () => createFieldErrorResponse(409, 'email', 'email_taken'),
        'POST /auth/sign-in': () => createErrorResponse(401, 'invalid_credentials'),
      },
    });

    await submitCredentials('Sign up');

    expect(await screen.findByText('This address already has an account.')).toBeOnTheScreen();
  });

  test('a wrong reset code is reported by its field', async () => {
    await renderScreen(<PasswordResetScreen />, {
      me: null,
      api: {
        'POST /auth/password-reset/code': null,
        'POST /auth/password-reset': () => createFieldErrorResponse(400, 'code', 'invalid_code'),
      },
    });
    await fillField('E-mail', CREDENTIALS.email);
    await pressButton('Send the code');
    await fillField('6-digit code', '123456');
    await fillField('New password', CREDENTIALS.password);

    await pressButton('Save and sign in');

    expect(await screen.findByText(/This code is wrong or has expired/)).toBeOnTheScreen();
  });

  test('onboarding saves the handle without case or stray spaces', async () => {
    const { api } = await renderScreen(<OnboardingScreen />, {
      api: { 'PATCH /me': TEST_ACCOUNT },
    });
    await fillField('Display name', 'Piqueux');
    await fillField('Handle', ' Piqueux07 ');

    await pressButton('Continue');

    expect(api.getRequests('PATCH /me')[0].body).toEqual({
      displayName: 'Piqueux',
      handle: 'piqueux07',
    });
  });
});

describe('editing the account', () => {
  test('a taken handle is reported by its field', async () => {
    await renderScreen(<ProfileScreen />, {
      api: { 'PATCH /me': () => createFieldErrorResponse(409, 'handle', 'handle_taken') },
    });
    await fillField('Handle', 'piqueux');

    await pressButton('Save');

    expect(await screen.findByText('This handle is taken. Choose another.')).toBeOnTheScreen();
  });

  test('a new password needs 10 characters', async () => {
    await renderScreen(<PasswordChangeScreen />);
    await fillField('New password', 'too short');

    await pressButton('Save');

    expect(await screen.findByText('Use at least 10 characters.')).toBeOnTheScreen();
  });

  test('during a change of address, a new code goes to the new address', async () => {
    const { api } = await renderScreen(<EmailChangeScreen />, { api: { 'POST /me/email': null } });
    await fillField('New e-mail', 'new@example.org');
    await fillField('Password', CREDENTIALS.password);
    await pressButton('Send the code');

    await pressButton('Send a new code');

    expect(api.getRequests('POST /me/email')[1].body).toMatchObject({ email: 'new@example.org' });
  });

  test('a mistyped address can be corrected from the confirmation screen', async () => {
    const { getPath } = await renderScreen(<EmailConfirmationScreen />);

    await pressButton('This is not my address');

    expect(getPath()).toBe('/settings/email');
  });
});

describe('public pages', () => {
  test('the privacy page writes to the operator', async () => {
    const { device } = await renderScreen(<PrivacyScreen />, {
      me: null,
      api: { 'GET /operator': { contactEmail: 'club@example.org' } },
    });

    await pressButton(/club@example.org/);

    expect(device.openUrl).toHaveBeenCalledWith('mailto:club@example.org');
  });

  test('a credit links to its source', async () => {
    const { device } = await renderScreen(<CreditsScreen />, { me: null });

    fireEvent.press(await screen.findByRole('link', { name: /GeoNames/ }));

    expect(device.openUrl).toHaveBeenCalledWith('https://www.geonames.org/');
  });
});
