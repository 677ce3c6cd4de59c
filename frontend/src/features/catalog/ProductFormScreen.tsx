import { zodResolver } from '@hookform/resolvers/zod';
import { nanoid } from '@reduxjs/toolkit';
import { productFields, type Product, type ProductFields } from '@sales-dashboard/contract/routes/products';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useRead } from '@/api/hooks';
import { useWrite } from '@/api/useWrite';
import { ConfirmedButton } from '@/components/ConfirmedButton';
import { editedValues } from '@/components/form/editedValues';
import { NumberField, TextField } from '@/components/form/fields';
import { FormScreen } from '@/components/form/FormScreen';
import { LoadedForm } from '@/components/form/LoadedForm';
import { errorsInto } from '@/components/form/serverErrors';
import { showToast } from '@/components/toast';
import { useScreenParams } from '@/lib/screenParams';
import { CATALOG_IDS } from '@/testIds/documents';

const SCREEN = 'product-form';
const EDIT_TITLE = 'Edit product';
const BLANK: ProductFields = { name: '', sku: '', category: '', price: '', stock: '0', minStock: '0' };

function ProductForm({ product }: { product?: Product }): ReactElement {
  const [id] = useState(() => product?.id ?? nanoid());
  const [finished, setFinished] = useState(false);
  const form = useForm<ProductFields>({
    resolver: zodResolver(productFields),
    defaultValues: product ?? BLANK,
  });
  const { isDirty, dirtyFields } = form.formState;

  const finish = (message: string): void => {
    showToast(message);
    setFinished(true);
  };
  const outcomes = { onDone: () => finish('Product saved'), onFieldErrors: errorsInto(form) };
  const create = useWrite('POST /products', outcomes);
  const update = useWrite('PATCH /products/:id', outcomes);
  const remove = useWrite('DELETE /products/:id', { onDone: () => finish('Product deleted') });

  const save = form.handleSubmit((values) => {
    if (!product) return create.run({ body: { ...values, id } });
    update.run({ params: { id }, body: editedValues(values, dirtyFields) });
  });
  const field = (
    name: keyof ProductFields,
  ): { control: typeof form.control; name: typeof name; testID: string } => ({
    control: form.control,
    name,
    testID: CATALOG_IDS.field(name),
  });

  const deleteButton = product && (
    <ConfirmedButton
      question={`Delete ${product.name}?`}
      message="This cannot be undone. A product that is on a document or a sale cannot be deleted."
      busy={remove.running}
      onConfirm={() => remove.run({ params: { id } })}
      testID={CATALOG_IDS.delete}
      confirmTestID={CATALOG_IDS.deleteConfirm}
    >
      Delete
    </ConfirmedButton>
  );
  return (
    <FormScreen
      name={SCREEN}
      title={product ? EDIT_TITLE : 'New product'}
      dirty={isDirty}
      saving={create.running || update.running}
      finished={finished}
      onSave={() => void save()}
      saveTestID={CATALOG_IDS.save}
      footer={deleteButton}
    >
      <TextField {...field('name')} label="Name" />
      <TextField {...field('sku')} label="SKU (optional)" autoCapitalize="characters" autoCorrect={false} />
      <TextField {...field('category')} label="Category (optional)" />
      <NumberField {...field('price')} label="Price" hint="Before tax" />
      <NumberField {...field('stock')} label="Stock" selectTextOnFocus />
      <NumberField
        {...field('minStock')}
        label="Minimum stock"
        hint="At this or below, stock is low"
        selectTextOnFocus
      />
    </FormScreen>
  );
}

function EditProduct({ id }: { id: string }): ReactElement {
  return (
    <LoadedForm name={SCREEN} title={EDIT_TITLE} query={useRead('GET /products/:id', { params: { id } })}>
      {(product) => <ProductForm product={product} />}
    </LoadedForm>
  );
}

export function ProductFormScreen(): ReactElement {
  const { id } = useScreenParams();
  return id ? <EditProduct key={id} id={id} /> : <ProductForm />;
}
