export interface KeepAwakeService {
  activate(): void;
  deactivate(): void;
}
