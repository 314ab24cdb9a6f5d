export const createUploadsServices = () => ({});
