import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { ActionMenu } from '../../components/ActionMenu';
import { Chip } from '../../components/Chip';
import { ChipGroup } from '../../components/ChipGroup';
import { Sheet } from '../../components/Sheet';

import { useAppStore, useStores } from '../../hooks/useStores';
import { addPart, type PartName } from '../../song/edits/styleEdits';
import { SECTION_TYPE_NAMES, SECTION_TYPES } from '../../song/song';
import { PART_NAMES, type Style, type StylePart } from '../../song/style';

interface PartChoiceProps {
  style: Style;
  shownPart: StylePart;
}

function AddPartSheet(props: { isOpen: boolean; onClose(): void }): ReactElement {
  const { styleEditor } = useStores();

  function addAndShowPart(name: PartName): void {
    props.onClose();
    if (!styleEditor.getState().editStyle(addPart(name))) return;
    const { style, setView } = styleEditor.getState();
    setView({ partName: style?.parts.at(-1)?.part });
  }

  return (
    <Sheet title="Add a part" maxWidth={480} {...props}>
      <View className="flex-row flex-wrap gap-2">
        {PART_NAMES.map((name) => (
          <Chip
            key={name}
            label={name}
            accessibilityLabel={`Add ${name}`}
            className="grow basis-[30%]"
            onPress={() => addAndShowPart(name)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** The style's parts in a scrolling row, and a chip that adds one. */
export function PartRail({ style, shownPart }: PartChoiceProps): ReactElement {
  const { setView } = useStores().styleEditor.getState();
  const [isAdding, setIsAdding] = useState(false);
  return (
    <>
      <ScrollView
        horizontal
        role="tablist"
        aria-label="Part"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-2 py-1"
      >
        {style.parts.map(({ part }) => (
          <Chip
            key={part}
            isPill
            role="tab"
            label={part}
            isSelected={part === shownPart.part}
            onPress={() => setView({ partName: part })}
          />
        ))}
        <Chip
          isPill
          icon="plus"
          label="Part"
          accessibilityLabel="Add a part"
          onPress={() => setIsAdding(true)}
        />
      </ScrollView>
      <AddPartSheet isOpen={isAdding} onClose={() => setIsAdding(false)} />
    </>
  );
}

export function SectionChips({ isSegmented }: { isSegmented: boolean }): ReactElement {
  const { setView } = useStores().styleEditor.getState();
  return (
    <ChipGroup
      isSegmented={isSegmented}
      accessibilityLabel="Section"
      className="px-2 py-1"
      options={SECTION_TYPES.map((value) => ({ value, label: SECTION_TYPE_NAMES[value] }))}
      value={useAppStore('styleEditor', ({ sectionType }) => sectionType)}
      onChange={(sectionType) => setView({ sectionType })}
    />
  );
}

/** The part and the section as two menus, for a window too short for their rows. */
export function PatternMenus({ style, shownPart }: PartChoiceProps): ReactElement {
  const { setView } = useStores().styleEditor.getState();
  const sectionType = useAppStore('styleEditor', (state) => state.sectionType);
  const [openMenu, setOpenMenu] = useState<'part' | 'section' | 'add' | null>(null);
  const closeMenu = (): void => setOpenMenu(null);
  const sectionName = SECTION_TYPE_NAMES[sectionType];
  return (
    <>
      <Chip
        icon="chevron-down"
        label={shownPart.part}
        accessibilityLabel={`Part: ${shownPart.part}`}
        className="shrink"
        onPress={() => setOpenMenu('part')}
      />
      <Chip
        icon="chevron-down"
        label={sectionName}
        accessibilityLabel={`Section: ${sectionName}`}
        className="shrink"
        onPress={() => setOpenMenu('section')}
      />
      <ActionMenu
        isOpen={openMenu === 'part'}
        title="Part"
        onClose={closeMenu}
        actions={[
          ...style.parts.map(({ part }) => ({
            label: part,
            isSelected: part === shownPart.part,
            onPress: () => setView({ partName: part }),
          })),
          { label: 'Add a part', icon: 'plus', onPress: () => setOpenMenu('add') },
        ]}
      />
      <ActionMenu
        isOpen={openMenu === 'section'}
        title="Section"
        onClose={closeMenu}
        actions={SECTION_TYPES.map((type) => ({
          label: SECTION_TYPE_NAMES[type],
          isSelected: type === sectionType,
          onPress: () => setView({ sectionType: type }),
        }))}
      />
      <AddPartSheet isOpen={openMenu === 'add'} onClose={closeMenu} />
    </>
  );
}
