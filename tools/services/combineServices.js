/** Calls each factory with the services built so far and merges the results. */
export const combineServices = (initialServices, factories) =>
  factories.reduce(
    (services, createServices) => ({...services, ...createServices(services)}),
    initialServices,
  );
