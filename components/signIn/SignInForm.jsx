import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { MAX_LOGIN_LENGTH, MAX_PASSWORD_LENGTH } from '../../domain/requestSchemas.js';
import { useSignInForm } from '../../hooks/useSignInForm.js';
import { SPACE } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import Notice from '../ui/Notice.jsx';
import PillButton from '../ui/PillButton.jsx';
import TextField from '../ui/TextField.jsx';
import Typography from '../ui/Typography.jsx';

export default function SignInForm() {
  const { loginField, passwordField, failureMessage, isSubmitting, submitForm } = useSignInForm();
  const [isPasswordShown, setIsPasswordShown] = useState(false);
  const passwordRef = useRef(null);

  return (
    <View style={styles.form}>
      <TextField
        label={STRINGS.signIn.loginLabel}
        autoComplete="username"
        keyboardType="email-address"
        maxLength={MAX_LOGIN_LENGTH}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => passwordRef.current.focus()}
        {...loginField}
      />
      <TextField
        ref={passwordRef}
        label={STRINGS.signIn.passwordLabel}
        autoComplete="current-password"
        maxLength={MAX_PASSWORD_LENGTH}
        secureTextEntry={!isPasswordShown}
        returnKeyType="go"
        onSubmitEditing={submitForm}
        trailing={
          <IconButton
            icon={isPasswordShown ? 'visibility-off' : 'visibility'}
            label={isPasswordShown ? STRINGS.signIn.hidePassword : STRINGS.signIn.showPassword}
            onPress={() => setIsPasswordShown(!isPasswordShown)}
          />
        }
        {...passwordField}
      />
      {failureMessage && <Notice isAlert icon="error" tone="errorSoft" title={failureMessage} />}
      <PillButton
        variant="large"
        icon="login"
        label={STRINGS.signIn.submit}
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <Typography variant="bodySmall" color="onSurfaceVariant" style={styles.help}>
        {STRINGS.signIn.help}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: SPACE.lg, paddingHorizontal: SPACE.sm },
  help: { textAlign: 'center' },
});
