import { useState, type ReactElement } from 'react';
import { usePages } from '@/api/usePages';
import { ListRow } from '@/components/ListRow';
import { Picker } from '@/components/Picker';
import { PickerButton } from '@/components/PickerButton';
import { useSearch } from '@/lib/useSearch';
import { CATALOG_IDS } from '@/testIds/documents';

const ALL = 'All categories';

interface CategoryFilterProps {
  chosen: string | undefined;
  onChoose(category: string | undefined): void;
}

function CategoryPicker({ chosen, onChoose }: CategoryFilterProps): ReactElement {
  const search = useSearch();
  const row = (category?: string): ReactElement => (
    <ListRow
      title={category ?? ALL}
      icon={category === chosen ? 'checkmark' : 'pricetag-outline'}
      onPress={() => onChoose(category)}
    />
  );
  return (
    <Picker
      title="Category"
      searchLabel="Search categories"
      search={search}
      pages={usePages('GET /product-categories', { query: { search: search.term } })}
      first={row()}
      renderItem={({ name }) => row(name)}
      empty={{
        icon: 'pricetag-outline',
        title: 'No categories yet',
        hint: 'Give a product one when you edit it.',
      }}
      onClose={() => onChoose(chosen)}
    />
  );
}

export function CategoryFilter({ chosen, onChoose }: CategoryFilterProps): ReactElement {
  const [open, setOpen] = useState(false);
  const choose = (category: string | undefined): void => {
    setOpen(false);
    onChoose(category);
  };
  return (
    <>
      <PickerButton
        label="Category"
        chosen={chosen}
        placeholder={ALL}
        onPress={() => setOpen(true)}
        testID={CATALOG_IDS.category}
      />
      {open ? <CategoryPicker chosen={chosen} onChoose={choose} /> : null}
    </>
  );
}
