//! Translates the quantised MOSAIC TFLite file into a float tract graph.
//!
//! `tract-tflite`'s own loader rejects this file, so only its FlatBuffers schema is used.

use std::collections::HashMap;

use tract_tflite::internal::tract_core::ops::array::{Slice, TypedConcat};
use tract_tflite::internal::tract_core::ops::cnn::{
    Conv, KernelFormat, PaddingSpec, PoolSpec, SumPool,
};
use tract_tflite::internal::tract_core::ops::math;
use tract_tflite::internal::tract_core::ops::nn::DataFormat;
use tract_tflite::internal::tract_core::ops::nn::resize::{
    CoordTransformer, Interpolator, Nearest, Resize,
};
use tract_tflite::internal::*;
use tract_tflite::tflite::{ActivationFunctionType, BuiltinOperator, Operator, Padding};

use super::model_file::ModelFile;

/// The final resize and argmax, which are dropped to expose the logits.
const DROPPED_OPERATOR_COUNT: usize = 2;
const CHANNEL_AXIS: usize = 3;

/// Builds a graph from an NHWC image to NHWC logits at a quarter of its resolution.
pub fn build_graph(model_bytes: &[u8]) -> TractResult<TypedModel> {
    let file = ModelFile::parse(model_bytes)?;
    let mut builder = GraphBuilder {
        file,
        graph: TypedModel::default(),
        outlets: HashMap::new(),
    };

    let input = file
        .subgraph
        .inputs()
        .and_then(|inputs| inputs.iter().next());
    let input = input.context("model has no input")?;
    let input_fact = f32::fact(file.get_shape(input)?);
    let mut outlet = builder.graph.add_source("image", input_fact)?;
    builder.outlets.insert(input, outlet);

    let operators = file
        .subgraph
        .operators()
        .context("model has no operators")?;
    for operator in operators
        .iter()
        .take(operators.len().saturating_sub(DROPPED_OPERATOR_COUNT))
    {
        let outputs = operator.outputs().context("operator has no outputs")?;
        for (output_index, output) in outputs.iter().enumerate() {
            outlet = builder.translate_operator(operator, output_index, output)?;
            builder.outlets.insert(output, outlet);
        }
    }
    builder.graph.select_output_outlets(&[outlet])?;
    builder.graph.into_optimized()
}

struct GraphBuilder<'a> {
    file: ModelFile<'a>,
    graph: TypedModel,
    /// The tract outlet of each TFLite tensor index.
    outlets: HashMap<i32, OutletId>,
}

impl GraphBuilder<'_> {
    fn translate_operator(
        &mut self,
        operator: Operator,
        output_index: usize,
        output: i32,
    ) -> TractResult<OutletId> {
        let inputs: Vec<i32> = operator.inputs().iter().flatten().collect();
        let output_shape = self.file.get_shape(output)?;
        match (self.file.get_operator_code(operator)?, inputs.as_slice()) {
            (BuiltinOperator::CONV_2D, &[input, kernel, bias]) => {
                let options = operator.builtin_options_as_conv_2_doptions();
                let options = options.context("CONV_2D has no options")?;
                let kernel = self
                    .file
                    .dequantize_tensor(kernel)?
                    .permute_axes(&[0, 3, 1, 2])?;
                let steps = [options.stride_h(), options.dilation_h_factor()];
                let outlet = self.add_convolution(input, kernel, bias, steps, options.padding())?;
                self.add_activation(outlet, options.fused_activation_function())
            }
            (BuiltinOperator::DEPTHWISE_CONV_2D, &[input, kernel, bias]) => {
                let options = operator.builtin_options_as_depthwise_conv_2_doptions();
                let options = options.context("DEPTHWISE_CONV_2D has no options")?;
                let kernel = self
                    .file
                    .dequantize_tensor(kernel)?
                    .permute_axes(&[3, 0, 1, 2])?;
                let steps = [options.stride_h(), options.dilation_h_factor()];
                let outlet = self.add_convolution(input, kernel, bias, steps, options.padding())?;
                self.add_activation(outlet, options.fused_activation_function())
            }
            (BuiltinOperator::ADD, _) => {
                let options = operator.builtin_options_as_add_options();
                let options = options.context("ADD has no options")?;
                let outlet = self.add_node(math::add(), &self.get_outlets(&inputs)?)?;
                self.add_activation(outlet, options.fused_activation_function())
            }
            (BuiltinOperator::AVERAGE_POOL_2D, _) => {
                let options = operator.builtin_options_as_pool_2_doptions();
                let options = options.context("AVERAGE_POOL_2D has no options")?;
                let channel_count = output_shape[CHANNEL_AXIS];
                let size = options.filter_height() as usize;
                let spec = create_pool_spec(
                    size,
                    [options.stride_h(), 1],
                    options.padding(),
                    [channel_count; 2],
                );
                self.add_node(SumPool::new(spec, false, true), &self.get_outlets(&inputs)?)
            }
            (BuiltinOperator::CONCATENATION, _) => {
                self.add_node(TypedConcat::new(CHANNEL_AXIS), &self.get_outlets(&inputs)?)
            }
            (BuiltinOperator::RESIZE_BILINEAR, &[input, _]) => self.add_resize(input, output_shape),
            (BuiltinOperator::SPLIT, &[_, input]) => {
                let channel_count = output_shape[CHANNEL_AXIS];
                let start = output_index * channel_count;
                let slice = Slice::new(CHANNEL_AXIS, start, start + channel_count);
                self.add_node(slice, &[self.get_outlet(input)?])
            }
            (BuiltinOperator::QUANTIZE, &[input]) => self.get_outlet(input),
            (code, _) => bail!("unsupported operator {code:?} with {} inputs", inputs.len()),
        }
    }

    /// `kernel` is OIHW; `steps` is the stride and the dilation.
    fn add_convolution(
        &mut self,
        input: i32,
        kernel: Tensor,
        bias: i32,
        steps: [i32; 2],
        padding: Padding,
    ) -> TractResult<OutletId> {
        let input_channels = self.file.get_shape(input)?[CHANNEL_AXIS];
        let channel_counts = [input_channels, kernel.shape()[0]];
        let convolution = Conv {
            pool_spec: create_pool_spec(kernel.shape()[2], steps, padding, channel_counts),
            kernel_fmt: KernelFormat::OIHW,
            group: input_channels / kernel.shape()[1],
            q_params: None,
        };
        let inputs = [
            self.get_outlet(input)?,
            self.add_constant(kernel)?,
            self.add_constant(self.file.dequantize_tensor(bias)?)?,
        ];
        self.add_node(convolution, &inputs)
    }

    fn add_activation(
        &mut self,
        input: OutletId,
        activation: ActivationFunctionType,
    ) -> TractResult<OutletId> {
        match activation {
            ActivationFunctionType::NONE => Ok(input),
            ActivationFunctionType::RELU => {
                let zero = self.add_constant(tensor4(&[[[[0f32]]]]))?;
                self.add_node(math::max(), &[input, zero])
            }
            _ => bail!("unsupported activation {activation:?}"),
        }
    }

    fn add_resize(&mut self, input: i32, output_shape: Vec<usize>) -> TractResult<OutletId> {
        let sizes: Vec<i64> = output_shape.into_iter().map(|size| size as i64).collect();
        let inputs = [self.get_outlet(input)?, self.add_constant(tensor1(&sizes))?];
        let resize = Resize {
            coord_transformer: CoordTransformer::Asymmetric,
            interpolator: Interpolator::Linear,
            nearest: Nearest::Floor,
            optional_scales_input: None,
            optional_sizes_input: Some(1),
        };
        self.add_node(resize, &inputs)
    }

    fn add_node(&mut self, operator: impl TypedOp, inputs: &[OutletId]) -> TractResult<OutletId> {
        let name = format!("node_{}", self.graph.nodes().len());
        Ok(self.graph.wire_node(name, operator, inputs)?[0])
    }

    fn add_constant(&mut self, tensor: Tensor) -> TractResult<OutletId> {
        let name = format!("constant_{}", self.graph.nodes().len());
        self.graph.add_const(name, tensor)
    }

    fn get_outlet(&self, index: i32) -> TractResult<OutletId> {
        let outlet = self.outlets.get(&index).copied();
        outlet.with_context(|| format!("tensor {index} is read before it is written"))
    }

    fn get_outlets(&self, indices: &[i32]) -> TractResult<Vec<OutletId>> {
        indices
            .iter()
            .map(|&index| self.get_outlet(index))
            .collect()
    }
}

/// Describes a square window; every window in this model is square.
fn create_pool_spec(
    size: usize,
    [stride, dilation]: [i32; 2],
    padding: Padding,
    [input_channels, output_channels]: [usize; 2],
) -> PoolSpec {
    PoolSpec {
        data_format: DataFormat::NHWC,
        kernel_shape: tvec![size; 2],
        padding: match padding {
            Padding::SAME => PaddingSpec::SameUpper,
            _ => PaddingSpec::Valid,
        },
        strides: Some(tvec![stride as usize; 2]),
        dilations: Some(tvec![dilation as usize; 2]),
        input_channels,
        output_channels,
    }
}
