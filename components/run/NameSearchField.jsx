import { STRINGS } from '../../constants/strings.js';
import { useHardwareBack } from '../../hooks/useHardwareBack.js';
import IconButton from '../ui/IconButton.jsx';
import TextField from '../ui/TextField.jsx';

export default function NameSearchField({ query, setQuery }) {
  const closeSearch = () => setQuery(null);
  useHardwareBack(closeSearch);
  return (
    <TextField
      autoFocus
      label={STRINGS.run.findStudent}
      returnKeyType="done"
      value={query}
      onChangeText={setQuery}
      trailing={<IconButton icon="close" label={STRINGS.run.closeSearch} onPress={closeSearch} />}
    />
  );
}
