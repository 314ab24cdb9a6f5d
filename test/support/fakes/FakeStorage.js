/** The AsyncStorage API in memory; it also serves as secure storage. */
export class FakeStorage {
  items = new Map();

  getItem = async key => this.items.get(key) ?? null;

  setItem = async (key, value) => {
    this.items.set(key, value);
  };

  removeItem = async key => {
    this.items.delete(key);
  };

  getAllKeys = async () => [...this.items.keys()];

  multiGet = async keys => keys.map(key => [key, this.items.get(key) ?? null]);

  multiSet = async entries =>
    entries.forEach(([key, value]) => this.items.set(key, value));

  multiRemove = async keys => keys.forEach(key => this.items.delete(key));
}
