export * from './language';
export * from './translator';
export * from './useTranslation';
