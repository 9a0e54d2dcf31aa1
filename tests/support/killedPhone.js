/** The device, on which every write fails for good once `life.left` have been made. */
function dyingAfter(device, life) {
  const mortal =
    write =>
    (...args) =>
      life.left-- > 0 ? write(...args) : Promise.reject(new Error('killed'));
  const { keyValue } = device;
  return {
    ...device,
    keyValue: {
      ...keyValue,
      setItem: mortal(keyValue.setItem),
      removeItem: mortal(keyValue.removeItem),
    },
    writeSecret: mortal(device.writeSecret),
    deleteSecret: mortal(device.deleteSecret),
    deletePhoto: mortal(device.deletePhoto),
    deleteDatabase: mortal(device.deleteDatabase),
  };
}

/**
 * Kills a phone at each write of `act` in turn. `prepare` makes a new scene with a `phone` each
 * time, and `check` gets the phone that is started on the same device afterwards.
 */
export async function killAtEachWrite(world, { prepare, act, check }) {
  for (let survives = 0, wasKilled = true; wasKilled; survives++) {
    const scene = await prepare();
    const { device, stop } = scene.phone;
    await stop();
    const life = { left: Infinity };
    const dying = await world.phone(dyingAfter(device, life));
    await dying.sync();
    life.left = survives;
    await act(dying, scene).catch(error => {
      if (life.left >= 0) {
        throw error;
      }
    });
    await dying.stop();
    wasKilled = life.left < 0;
    await check(await world.phone(device), scene);
  }
}
