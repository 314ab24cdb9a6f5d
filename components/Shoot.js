const Shoot = () => null;

export default Shoot;
