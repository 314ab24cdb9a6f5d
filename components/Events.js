const Events = () => null;

export default Events;
