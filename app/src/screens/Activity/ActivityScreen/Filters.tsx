import {CATEGORIES, type Category, monthOf, SEARCH_MAX_LENGTH} from '@saakh/core';
import type {FC} from 'react';

import {SearchIcon, XIcon} from '../../../assets/icons';
import {Chip} from '../../../components/buttons/Chip';
import {IconButton} from '../../../components/buttons/TextButton';
import {Wrap} from '../../../components/containers/Layout';
import {TextField} from '../../../components/fields/TextField';
import {Glyph} from '../../../components/views/Glyph';
import {useRead} from '../../../hooks/useRead';
import {Chooser} from '../../../modals/Chooser';
import type {ActivityParams} from '../../../navigation/routes';
import {useWording} from '../../../providers/WordingProvider';

type Props = {
  search: string;
  cycle: string;
  category: Category | undefined;
  onSearch: (text: string) => void;
  onFilter: (change: ActivityParams) => void;
};

export const Filters: FC<Props> = ({search, cycle, category, onSearch, onFilter}) => {
  const {t, month} = useWording();
  const months = useRead('GET /statements/cycles').data?.cycles.map(({statementDate}) => monthOf(statementDate)) ?? [];
  const cycleName = (value: string): string => (value === 'all' || value === 'unbilled' ? t(`activity.${value}`) : month(value));
  const categoryName = (value: Category | undefined): string => t(`category.${value ?? 'all'}`);
  return (
    <>
      <TextField
        hidesLabel
        label={t('activity.search')}
        placeholder={t('activity.search')}
        value={search}
        maxLength={SEARCH_MAX_LENGTH}
        enterKeyHint="search"
        leading={<Glyph icon={SearchIcon} tone="muted" />}
        trailing={search !== '' && <IconButton icon={XIcon} tone="muted" label={t('activity.clear')} onPress={() => onSearch('')} />}
        onChangeText={onSearch}
      />
      <Wrap $gap={8}>
        <Chooser
          title={t('activity.cycle')}
          values={['unbilled', 'all', ...months]}
          chosen={cycle}
          labelOf={cycleName}
          onChoose={chosen => onFilter({cycle: chosen})}>
          {open => <Chip opensList needsNetwork label={cycleName(cycle)} isOn={cycle !== 'all'} onPress={open} />}
        </Chooser>
        <Chooser
          title={t('transaction.category')}
          values={[undefined, ...CATEGORIES]}
          chosen={category}
          labelOf={categoryName}
          onChoose={chosen => onFilter({category: chosen})}>
          {open => <Chip opensList needsNetwork label={categoryName(category)} isOn={category !== undefined} onPress={open} />}
        </Chooser>
      </Wrap>
    </>
  );
};
