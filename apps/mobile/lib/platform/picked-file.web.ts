import type * as Native from './picked-file';

export const pickedFile: typeof Native.pickedFile = ({ file = new File([], '') }) => file;
