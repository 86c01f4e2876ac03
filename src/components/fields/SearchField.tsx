import { Searchbar } from 'react-native-paper';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../text/Icon';
import { useStyles } from './styles/Field.styles';

const magnifier = () => <Icon name="magnify" tone="muted" />;
/** Paper draws its own clear button even while it hides it, from an icon font that is not shipped. */
const nothing = () => null;

interface Props {
  label: string;
  value: string;
  onChange(text: string): void;
}

export function SearchField({ label, value, onChange }: Props) {
  const styles = useStyles();
  const { colors, textScale } = useTheme();
  const clear = () =>
    value ? (
      <IconButton
        icon="close"
        label="Clear search"
        onPress={() => onChange('')}
      />
    ) : null;
  return (
    <Searchbar
      role="searchbox"
      icon={magnifier}
      clearIcon={nothing}
      aria-label={label}
      placeholder={textScale > 1 ? 'Search' : label}
      placeholderTextColor={colors.muted}
      allowFontScaling={false}
      autoCapitalize="none"
      autoCorrect={false}
      value={value}
      onChangeText={onChange}
      right={clear}
      style={styles.search}
      inputStyle={styles.searchInput}
    />
  );
}
