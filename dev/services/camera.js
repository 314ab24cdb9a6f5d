export const createCameraServices = () => ({});
