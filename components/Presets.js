const Presets = () => null;

export default Presets;
