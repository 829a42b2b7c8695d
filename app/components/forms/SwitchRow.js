import { Switch } from 'react-native';

import { colors } from '../../design-system/tokens';
import { ListRow } from '../base';

export function SwitchRow({ value, onChange, isDisabled = false, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          accessibilityLabel={rowProps.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          thumbColor={colors.surface}
          activeThumbColor={colors.surface}
          trackColor={{ false: colors.inputBorder, true: colors.brand }}
        />
      }
    />
  );
}
