import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Button, FormTextField, Header, Screen, ScreenContent, Text } from '@/components';
import { MAX_NAME_LENGTH } from '@/constants/limits';
import { spacing } from '@/constants/theme';
import { useRuntime } from '@/features/workspace';
import { AppError, describeError } from '@/lib/errors';
import { buildTextSchema } from '@/lib/validation';

import { normaliseServerAddress, verifyServer } from './serverAddress';

const MAX_ADDRESS_LENGTH = 500;

const formSchema = z.object({
  address: buildTextSchema(MAX_ADDRESS_LENGTH),
  label: z.string().trim(),
});

/** An invitation link prefills the form: `fieldroom://add-server?address=…&label=…`. */
export function AddServerScreen(): ReactNode {
  const { t } = useTranslation();
  const { servers } = useRuntime();
  const { address = '', label = '' } = useLocalSearchParams<{ address?: string; label?: string }>();
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { address, label },
  });

  const submitForm = handleSubmit(async (values) => {
    try {
      const baseUrl = normaliseServerAddress(values.address);
      if (servers.store.getState().servers.some((server) => server.baseUrl === baseUrl)) {
        throw new AppError('server_already_added');
      }
      await verifyServer(baseUrl);
      servers.addServer({ baseUrl, label: values.label || new URL(baseUrl).host });
      router.dismissTo('/sign-in');
    } catch (error) {
      setError('address', { message: describeError(error) });
    }
  });

  return (
    <Screen>
      <Header title={t('servers.add')} />
      <ScreenContent contentContainerStyle={styles.content}>
        <Text variant="heading">{t('servers.addHeading')}</Text>
        <FormTextField
          control={control}
          name="address"
          label={t('servers.address')}
          placeholder={t('servers.addressPlaceholder')}
          hint={t('servers.addressHint')}
          inputMode="url"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={!address}
          returnKeyType="next"
          onSubmitEditing={() => setFocus('label')}
        />
        <FormTextField
          control={control}
          name="label"
          label={t('servers.label')}
          placeholder={t('servers.labelPlaceholder')}
          hint={t('servers.labelHint')}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="go"
          onSubmitEditing={submitForm}
        />
        <Button
          label={t('servers.connect')}
          loading={formState.isSubmitting}
          onPress={submitForm}
        />
      </ScreenContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl },
});
