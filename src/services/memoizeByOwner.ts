/** Returns a function that creates one instance per owner, and keeps it while the owner exists. */
export function memoizeByOwner<Owner extends object, Instance>(
  createInstance: (owner: Owner) => Instance,
): (owner: Owner) => Instance {
  const instancesByOwner = new WeakMap<Owner, Instance>();
  return owner => {
    const instance = instancesByOwner.get(owner) ?? createInstance(owner);
    instancesByOwner.set(owner, instance);
    return instance;
  };
}
