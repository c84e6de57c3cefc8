import { useEffect, useEffectEvent } from 'react';

import { useUpdateProfile, useUser } from '@/features/auth/use-session';
import { useFormat } from '@/i18n/use-format';

/** Push and mail use the profile's language, so it follows the app's. */
export function useProfileLanguage(): void {
  const { language } = useFormat();
  const profileLanguage = useUser()?.language;
  const updateProfile = useEffectEvent(useUpdateProfile());

  useEffect(() => {
    if (!profileLanguage || profileLanguage === language) return;
    // After a failure the languages still differ, so the next launch tries again.
    updateProfile({ language }).catch(() => undefined);
  }, [language, profileLanguage]);
}
