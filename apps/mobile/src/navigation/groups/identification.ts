import { AddFromPhotoScreen } from '../../screens/AddFromPhotoScreen';
import { CatalogSearchScreen } from '../../screens/CatalogSearchScreen';

export const identificationScreens = {
  AddFromPhoto: AddFromPhotoScreen,
  CatalogSearch: CatalogSearchScreen,
};
