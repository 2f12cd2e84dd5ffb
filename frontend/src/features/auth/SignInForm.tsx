import { type ComponentProps, type ReactElement, useState } from 'react';
import { type Control, Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { SignInRequest } from '../../api/generated/types.gen';
import { Button, Card, IconButton, Notice, TextField } from '../../components';
import { colors, spacing } from '../../theme';
import { credentialsSchema, useSignInForm } from './useSignInForm';

type CredentialFieldProps = Partial<ComponentProps<typeof TextField>> & {
  name: keyof SignInRequest;
  control: Control<SignInRequest>;
};

function CredentialField({ name, control, ...fieldProps }: CredentialFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      name={name}
      control={control}
      rules={{ validate: (value) => credentialsSchema.shape[name].safeParse(value).success }}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          label={t(`auth.${name}`)}
          value={value}
          onChangeText={onChange}
          onBlur={onBlur}
          error={fieldState.invalid ? t(`auth.required.${name}`) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          {...fieldProps}
        />
      )}
    />
  );
}

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const { control, errorMessage, isSubmitting, setFocus, submit } = useSignInForm();
  const [isPasswordVisible, setIsPasswordVisible] = useState(false);

  return (
    <Card style={styles.card}>
      <CredentialField
        name="academyCode"
        control={control}
        icon="hash"
        autoCapitalize="characters"
        autoComplete="off"
        onSubmitEditing={() => setFocus('username')}
      />
      <CredentialField
        name="username"
        control={control}
        icon="user"
        autoComplete="username"
        onSubmitEditing={() => setFocus('password')}
      />
      <CredentialField
        name="password"
        control={control}
        icon="lock"
        autoComplete="current-password"
        secureTextEntry={!isPasswordVisible}
        returnKeyType="go"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={submit}
        trailing={
          <IconButton
            icon={isPasswordVisible ? 'eye-off' : 'eye'}
            label={t(isPasswordVisible ? 'auth.hidePassword' : 'auth.showPassword')}
            color={colors.textTertiary}
            onPress={() => setIsPasswordVisible(!isPasswordVisible)}
          />
        }
      />
      {errorMessage !== null && <Notice tone="danger" message={errorMessage} />}
      <Button label={t('auth.submit')} isLoading={isSubmitting} onPress={submit} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg, padding: spacing.lg },
});
