import { useState } from 'react';
import { Keyboard } from 'react-native';
import { STRINGS } from '../../constants/strings.js';
import { driverCodeSchema } from '../../domain/requestSchemas.js';
import { CORNER } from '../../theme.js';
import IconButton from '../ui/IconButton.jsx';
import TextField from '../ui/TextField.jsx';

/** Calls `onSubmit` with the normalised code, or with null if the text is not a driver code. */
export default function DriverCodeField({ onSubmit }) {
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);

  function changeText(nextText) {
    setText(nextText);
    setIsInvalid(false);
  }

  function submitCode() {
    const { success, data = null } = driverCodeSchema.safeParse(text);
    setIsInvalid(!success);
    if (success) Keyboard.dismiss();
    onSubmit(data);
  }

  return (
    <TextField
      label={STRINGS.service.driverCode}
      autoCapitalize="characters"
      returnKeyType="search"
      value={text}
      error={isInvalid ? STRINGS.search.codeInvalid : null}
      onChangeText={changeText}
      onSubmitEditing={submitCode}
      trailing={
        <IconButton
          icon="search"
          tone="primary"
          corner={CORNER.chip}
          label={STRINGS.search.submit}
          onPress={submitCode}
        />
      }
    />
  );
}
