const fs = require('node:fs');
const path = require('node:path');
const { Builder } = require('flatbuffers');

// Field indexes in the TFLite schema.
const TENSOR_SHAPE = 0;
const SUBGRAPH_TENSORS = 0;
const SUBGRAPH_INPUTS = 1;
const SUBGRAPH_OPERATORS = 3;
const MODEL_SUBGRAPHS = 2;
const FIELD_COUNT = 4;

/**
 * Writes a TFLite model without operators, and returns its path. The production binary needs a
 * model to start, and these tests use the sample rooms, whose floors are known without one.
 */
const writeEmptyModel = directory => {
  const builder = new Builder();
  const addVector = (addElement, elements) => {
    builder.startVector(4, elements.length, 4);
    elements.toReversed().forEach(element => addElement.call(builder, element));
    return builder.endVector();
  };
  const addTable = offsetsByField => {
    builder.startObject(FIELD_COUNT);
    Object.entries(offsetsByField).forEach(([field, offset]) =>
      builder.addFieldOffset(Number(field), offset, 0),
    );
    return builder.endObject();
  };

  const tensor = addTable({
    [TENSOR_SHAPE]: addVector(builder.addInt32, [1, 512, 512, 3]),
  });
  const subgraph = addTable({
    [SUBGRAPH_TENSORS]: addVector(builder.addOffset, [tensor]),
    [SUBGRAPH_INPUTS]: addVector(builder.addInt32, [0]),
    [SUBGRAPH_OPERATORS]: addVector(builder.addOffset, []),
  });
  builder.finish(
    addTable({ [MODEL_SUBGRAPHS]: addVector(builder.addOffset, [subgraph]) }),
    'TFL3',
  );

  const modelPath = path.join(directory, 'empty.tflite');
  fs.writeFileSync(modelPath, builder.asUint8Array());
  return modelPath;
};

module.exports = { writeEmptyModel };
