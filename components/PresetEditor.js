const PresetEditor = () => null;

export default PresetEditor;
