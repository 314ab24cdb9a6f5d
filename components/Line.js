const Line = () => null;

export default Line;
