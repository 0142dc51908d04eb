import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {v4 as createUuid} from 'uuid';
import {EditActions} from '../../components/food/EditActions';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {getProductName} from '../../components/fuel/fuelText';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useDeleteProduct, useSaveProduct} from '../../data/hooks/fuel/useProducts';
import {convertProductDraft, createProductDraft} from '../../domain/fuel/productDrafts';
import {isBuiltInProduct} from '../../domain/fuel/products';
import {ProductFields} from './ProductFields';

/** Edits `product`, or creates one, from `food` if given. `children` precede the fields. */
export function ProductSheet({product, food, onSaved, onClose, children}) {
  const {t} = useTranslation('fuel');
  const toast = useToast();
  const saveProduct = useSaveProduct();
  const deleteProduct = useDeleteProduct();
  const [productId] = useState(() => product?.id ?? createUuid());
  const {control, formState, handleSubmit} = useForm({
    defaultValues: createProductDraft({product, food}),
  });

  const closeWithUndo = message => undo => {
    onSaved();
    toast.showUndo(message, undo);
  };
  const handleSave = handleSubmit(values => {
    const fields = convertProductDraft(values, food);
    saveProduct.mutate(
      {productId, fields: product ? pickDirtyValues(fields, formState) : fields},
      {onSuccess: closeWithUndo(t('products.saved'))},
    );
  });
  const handleDelete = () =>
    deleteProduct.mutate(productId, {onSuccess: closeWithUndo(t('products.deleted'))});

  return (
    <Sheet
      title={product ? getProductName(product) : t('products.new')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <EditActions
          saveMutation={saveProduct}
          deleteMutation={deleteProduct}
          onSave={handleSave}
          onDelete={product && !isBuiltInProduct(product) ? handleDelete : undefined}
        />
      }>
      {children}
      <ProductFields control={control} product={product} food={food} />
    </Sheet>
  );
}
