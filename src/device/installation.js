// A phone app is installed by its nature: the system keeps its code and its data.

export function completeInstallation() {}

export const useInstallation = () => null;

export const offerInstall = async () => false;

export const reloadApp = () => false;
