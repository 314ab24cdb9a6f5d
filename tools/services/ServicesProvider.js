import {createRequiredContext} from '../createRequiredContext';

const [ServicesContext, useServices] =
  createRequiredContext('ServicesProvider');

/** Provides the device and vendor services that the entry point built. */
const ServicesProvider = ({services, children}) => (
  <ServicesContext value={services}>{children}</ServicesContext>
);

export {useServices};
export default ServicesProvider;
