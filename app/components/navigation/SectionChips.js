import { Chip, ChipRow } from '../base';

/** Switches between the sections of a list. `labels` maps each section to its text. */
export function SectionChips({ labels, section, onSelect }) {
  return (
    <ChipRow>
      {Object.entries(labels).map(([name, label]) => (
        <Chip
          key={name}
          label={label}
          isSelected={name === section}
          onPress={() => onSelect(name)}
        />
      ))}
    </ChipRow>
  );
}
