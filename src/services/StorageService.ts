export interface StorageService {
  /**
   * Renames the database file to a quarantine path without deleting it. Later
   * transactions on `AppServices.database` use a new, empty file.
   */
  quarantineDatabase(): Promise<void>;
}
