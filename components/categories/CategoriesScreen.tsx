import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';
import { confirm } from '@/components/ui/confirm';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Empty, Pending } from '@/components/ui/Placeholders';
import { StaleMarker } from '@/components/ui/StaleMarker';
import { toast } from '@/components/ui/Toast';
import { VirtualList } from '@/components/ui/VirtualList';
import type { Category } from '@/domain/contract/categories';
import { wordRefusal } from '@/domain/refusal';
import { useFormat } from '@/hooks/useFormat';
import { useServerList } from '@/hooks/useServerData';
import { useStrings } from '@/hooks/useStrings';
import { categoryStrings } from '@/locales/categories';
import { commonStrings } from '@/locales/common';
import { productStrings } from '@/locales/products';
import { fetchCategories, removeCategory } from '@/repositories/categories';
import { useProductFilters } from '@/stores/product-filters';
import { CategoryDialog } from './CategoryDialog';

function showProductsIn({ id }: Category): void {
  useProductFilters.setState({ query: '', categoryId: id, archived: false });
  router.push('/products');
}

export function CategoriesScreen(): ReactElement {
  const t = useStrings(categoryStrings);
  const common = useStrings(commonStrings);
  const products = useStrings(productStrings);
  const format = useFormat();
  const { data, error, staleSince, refresh, loadMore } = useServerList(['categories'], fetchCategories);
  const [editing, setEditing] = useState<{ category?: Category }>();
  const add = { label: t('add'), icon: 'add', onPress: () => setEditing({}) } as const;

  const remove = async ({ id, name, productCount }: Category) => {
    if (productCount > 0) {
      const values = { name, count: format.count(productCount) };
      return toast.warning(wordRefusal('category_not_empty', values, format.language));
    }
    const agreed = await confirm({
      title: t('deleteTitle', { name }),
      message: t('deleteMessage'),
      confirmLabel: common('delete'),
      danger: true,
      action: () => removeCategory(id),
    });
    if (agreed) toast.success(t('deleted', { name }));
  };

  const renderRow = (category: Category) => {
    const { name, productCount: count } = category;
    return (
      <ListRow
        title={name}
        subtitle={products('count', { count, total: format.count(count) })}
        icon="albums-outline"
        accent="violet"
        onPress={() => showProductsIn(category)}
        testID="category-row"
        trailing={
          <>
            <IconButton
              icon="create-outline"
              label={t('rename', { name })}
              onPress={() => setEditing({ category })}
            />
            <IconButton icon="trash-outline" label={t('delete', { name })} onPress={() => remove(category)} />
          </>
        }
      />
    );
  };

  return (
    <Screen
      title={common('section.categories')}
      scroll={false}
      width="form"
      actions={<Button {...add} size="small" label={common('add')} spokenLabel={add.label} />}
    >
      <StaleMarker since={staleSince} onRetry={refresh} />
      {data ? (
        <VirtualList
          items={data}
          keyOf={(category) => category.id}
          renderRow={renderRow}
          onLoadMore={loadMore}
          empty={
            <Empty
              icon="albums-outline"
              accent="violet"
              title={t('emptyTitle')}
              message={t('emptyHint')}
              action={add}
            />
          }
        />
      ) : (
        <Pending error={error} onRetry={refresh} />
      )}
      {editing && <CategoryDialog category={editing.category} onClose={() => setEditing(undefined)} />}
    </Screen>
  );
}
